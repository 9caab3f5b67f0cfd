def list_recipient_ids(emitted_events, event_name):
    return [event.user_id for event in emitted_events if event.name == event_name]
