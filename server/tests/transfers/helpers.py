async def offer_transfer(seller_client, buyer_client, listing):
    """Return the path of the offer, as the buyer finds it under their purchases."""
    (await seller_client.put(f"/listings/{listing.id}/transfer")).raise_for_status()
    purchase = (await buyer_client.get(f"/account/purchases/{listing.id}")).json()
    return f"/transfers/{purchase['transfer']['id']}"


async def list_received_proofs(client):
    return (await client.get("/proofs", params={"role": "recipient"})).json()["items"]
