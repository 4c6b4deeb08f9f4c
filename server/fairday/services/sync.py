"""Merges a device's favorites or notes into the stored ones. The last write wins."""

from collections.abc import Collection, Iterable, Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from fairday.models.accounts import User
from fairday.models.fairs import FairEmployer
from fairday.selectors.planning import RecordT
from fairday.services.locks import lock_user


@dataclass(frozen=True, order=True)
class RejectedRecord:
    index: int
    code: str
    message: str


@transaction.atomic
def sync_records(
    *, model: type[RecordT], user: User, values_by_index: Mapping[int, Mapping[str, Any]]
) -> list[RejectedRecord]:
    """Merge the validated records of one request, and return those that cannot be stored."""
    if not values_by_index:
        return []

    lock_user(user.id)
    records_by_index, rejected_records = build_records(model, user, values_by_index)
    own_records = model.objects.filter(user=user)
    winning_records = select_newer_records(own_records, records_by_index.values())
    replace_records(model, user, winning_records)

    stored_keys = {record.sync_key for record in own_records.only("fair_employer")}
    for index, record in records_by_index.items():
        if record.sync_key not in stored_keys:
            message = f"id {record.id} is already in use"
            rejected_records.append(RejectedRecord(index, "id_taken", message))
    return rejected_records


def build_records(
    model: type[RecordT], user: User, values_by_index: Mapping[int, Mapping[str, Any]]
) -> tuple[dict[int, RecordT], list[RejectedRecord]]:
    fair_employer_ids = get_fair_employer_ids(values_by_index.values())
    records_by_index = {}
    rejected_records = []
    for index, values in values_by_index.items():
        fields = {**values, "updated_at": truncate_to_milliseconds(values["updated_at"])}
        fair_id, employer_id = fields.pop("fair_id"), fields.pop("employer_id")
        if fair_employer_id := fair_employer_ids.get((fair_id, employer_id)):
            records_by_index[index] = model(user=user, fair_employer_id=fair_employer_id, **fields)
        else:
            message = f"employerId {employer_id} was never listed at fairId {fair_id}"
            rejected_records.append(RejectedRecord(index, "unknown_employer", message))
    return records_by_index, rejected_records


def get_fair_employer_ids(records: Collection[Mapping[str, Any]]) -> dict[tuple[UUID, UUID], UUID]:
    """Return ids by fair id and employer id, for withdrawn employers and deleted fairs too."""
    rows = FairEmployer.objects.filter(
        fair__in={record["fair_id"] for record in records},
        employer__in={record["employer_id"] for record in records},
    ).values_list("fair", "employer", "id")
    return {(fair_id, employer_id): row_id for fair_id, employer_id, row_id in rows}


def select_newer_records(
    stored_records: Iterable[RecordT], incoming_records: Iterable[RecordT]
) -> list[RecordT]:
    """Return the incoming records to store, with future times clamped to the server's clock."""
    now = truncate_to_milliseconds(timezone.now())
    stored_by_key = {record.sync_key: record for record in stored_records}
    newer_by_key: dict[UUID, RecordT] = {}
    for record in incoming_records:
        current = newer_by_key.get(record.sync_key) or stored_by_key.get(record.sync_key)
        claimed_time = record.updated_at
        record.updated_at = min(claimed_time, now)
        if current:
            is_retry = claimed_time == current.claimed_future_time
            if is_retry or record.updated_at <= current.updated_at:
                continue
            record.id = current.id
            record.claimed_future_time = current.claimed_future_time
        if claimed_time > now:
            record.claimed_future_time = max(claimed_time, record.claimed_future_time or now)
        newer_by_key[record.sync_key] = record
    return list(newer_by_key.values())


def replace_records(model: type[RecordT], user: User, records: Collection[RecordT]) -> None:
    """Store `records`, except those whose id belongs to another user.

    Devices choose note ids, so an upsert by id could overwrite another user's note.
    """
    model.objects.filter(user=user, id__in=[record.id for record in records]).delete()
    # Ascending order keeps two users who insert the same ids from deadlocking.
    model.objects.bulk_create(sorted(records, key=lambda record: record.id), ignore_conflicts=True)


def truncate_to_milliseconds(instant: datetime) -> datetime:
    """Match JavaScript's precision, so that a time that a device sends back compares equal."""
    return instant.replace(microsecond=instant.microsecond // 1000 * 1000)
