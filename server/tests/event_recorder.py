"""An EVENT_SENDER that keeps the events in memory."""

recorded_events = []


def record_event(group_name, event):
    recorded_events.append((group_name, event["type"]))
