from django.apps import AppConfig


class FairdayConfig(AppConfig):
    name = "fairday"

    def ready(self) -> None:
        import fairday.signals  # noqa: F401
