import time


def wait_until(condition, timeout_seconds=30):
    """Poll `condition` and return its first truthy result."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition is still false after {timeout_seconds} s")
        time.sleep(0.02)
    return result
