def get_outcome(response):
    """Return the status code and the error code, which is None for a success."""
    return response.status_code, response.json()["code"] if response.status_code >= 400 else None
