"""Domain errors. The API renders each as `{code, message}` with the class's status code."""


class FairdayError(Exception):
    """`code` is the stable identifier that the app translates; `message` is for programmers."""

    status_code: int

    def __init__(self, code: str, message: str, *, field_name: str | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.field_name = field_name


class InvalidInputError(FairdayError):
    status_code = 400


class AuthenticationError(FairdayError):
    status_code = 401


class ForbiddenError(FairdayError):
    status_code = 403


class NotFoundError(FairdayError):
    status_code = 404


class ConflictError(FairdayError):
    status_code = 409


class TooLargeError(FairdayError):
    status_code = 413


class TooManyAttemptsError(FairdayError):
    status_code = 429
