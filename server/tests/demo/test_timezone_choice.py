from datetime import UTC, datetime, timedelta

import pytest

from dev.demo.fair_templates import CURRENT_FAIR
from dev.demo.schedule import choose_late_morning_timezone
from dev.demo.seed import MIN_ELAPSED_TIME


@pytest.mark.parametrize("month", range(1, 13))
def test_fair_has_recently_opened_at_every_time_of_day(month):
    midnight = datetime(2027, month, 14, tzinfo=UTC)
    for minute in range(0, 24 * 60, 10):
        now = midnight + timedelta(minutes=minute)

        elapsed_time = now - CURRENT_FAIR.compute_start(now, choose_late_morning_timezone(now))

        assert MIN_ELAPSED_TIME <= elapsed_time <= MIN_ELAPSED_TIME + timedelta(hours=1)
