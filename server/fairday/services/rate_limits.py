"""Fixed-window attempt counters.

They are stored in PostgreSQL, so all server processes share them and they work without Redis.
Count an attempt outside any transaction, or raising the refusal rolls the count back.
"""

from dataclasses import dataclass
from datetime import timedelta

from django.db.models import F
from django.utils import timezone
from django.utils.crypto import salted_hmac

from fairday.errors import TooManyAttemptsError
from fairday.models.credentials import AttemptCounter


def compute_keyed_digest(purpose: str, value: str) -> str:
    """Return a digest from which even a guessable `value` is unrecoverable without SECRET_KEY."""
    return salted_hmac(purpose, value, algorithm="sha256").hexdigest()


@dataclass(frozen=True)
class RateLimit:
    """Allows `max_attempts` per key within `window`, which starts at the key's first attempt."""

    name: str
    max_attempts: int
    window: timedelta

    def count_attempt(self, key: str) -> None:
        """Count one attempt of `key`, or raise if none remains."""
        if self._increment_counter(key):
            return
        self._start_window(key)
        if not self._increment_counter(key):
            raise self._build_error()

    def validate_attempt_remains(self, key: str) -> None:
        """Raise if no attempt of `key` remains, without counting one."""
        exhausted_counters = AttemptCounter.objects.filter(
            key_digest=self._compute_digest(key),
            expires_at__gt=timezone.now(),
            attempt_count__gte=self.max_attempts,
        )
        if exhausted_counters.exists():
            raise self._build_error()

    def reset_attempts(self, key: str) -> None:
        AttemptCounter.objects.filter(key_digest=self._compute_digest(key)).delete()

    def _increment_counter(self, key: str) -> bool:
        # One conditional UPDATE, so concurrent attempts cannot exceed the limit together.
        updated_count = AttemptCounter.objects.filter(
            key_digest=self._compute_digest(key),
            expires_at__gt=timezone.now(),
            attempt_count__lt=self.max_attempts,
        ).update(attempt_count=F("attempt_count") + 1)
        return updated_count > 0

    def _start_window(self, key: str) -> None:
        """Give `key` a counter at zero, unless it has an unexpired one."""
        now = timezone.now()
        counter = AttemptCounter(key_digest=self._compute_digest(key), expires_at=now + self.window)
        AttemptCounter.objects.filter(key_digest=counter.key_digest, expires_at__lte=now).delete()
        AttemptCounter.objects.bulk_create([counter], ignore_conflicts=True)

    def _compute_digest(self, key: str) -> str:
        return compute_keyed_digest(self.name, key)

    def _build_error(self) -> TooManyAttemptsError:
        return TooManyAttemptsError(
            "too_many_attempts",
            f"{self.name} allows {self.max_attempts} attempts "
            f"per {self.window.total_seconds():.0f} seconds",
        )
