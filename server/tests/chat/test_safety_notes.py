import pytest

from sonnenplatz.chat.safety import SafetyNote, find_safety_note
from tests.factories.chat import create_conversation


@pytest.mark.parametrize(
    "text",
    [
        "Nur gegen VORKASSE",
        "Ich bräuchte 50 € Anzahlung.",
        "Kannst du das vorab überweisen?",
        "Bitte ueberweise den Betrag im Voraus",
        "PayPal Freunde & Familie wäre super",
        "DE89 3704 0044 0532 0130 00",
        "DE89 3704 0044 0532 0130 00".replace(" ", "\u00a0"),
        "Please pay in advance",
    ],
)
def test_request_for_prepayment_gets_a_note(text):
    assert find_safety_note(text) == SafetyNote.PREPAYMENT


@pytest.mark.parametrize(
    "text",
    ["Schreib mir auf WhatsApp", "hast du whats app?", "Lieber per Signal", "Telegram: @python"],
)
def test_move_to_another_messenger_gets_a_note(text):
    assert find_safety_note(text) == SafetyNote.OTHER_MESSENGER


@pytest.mark.parametrize(
    "text",
    [
        "Die Anzahl der Eier war sechs.",
        "Ich zahle bar bei der Abholung.",
        "Schick mir vorab ein Foto. Ich bezahle dann vor Ort.",
        "Trübe Augen sind ein Signal für die Häutung.",
    ],
)
def test_ordinary_message_gets_no_note(text):
    assert find_safety_note(text) is None


async def test_only_the_recipient_sees_the_note(session, fetch_messages, buyer, seller, listing):
    conversation = await create_conversation(
        session, listing=listing, buyer=buyer, text="WhatsApp?"
    )

    [received] = await fetch_messages(seller, conversation)
    [sent] = await fetch_messages(buyer, conversation)

    assert (received["safetyNote"], sent["safetyNote"]) == ("other_messenger", None)
