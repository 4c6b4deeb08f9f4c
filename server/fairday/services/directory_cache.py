"""The rendered directory: one row per fair in PostgreSQL, behind a per-process LRU cache.

Every request reads the fair's current version from the database, so neither level needs
invalidation and neither can answer with a stale directory.
"""

import gzip
from collections.abc import Callable
from dataclasses import dataclass
from functools import cached_property, lru_cache
from uuid import UUID

from django.db import transaction

from fairday.models.fairs import DirectorySnapshot, Fair
from fairday.selectors.directory import DirectoryVersion

MAX_CACHED_DIRECTORIES = 16


@dataclass
class RenderedDirectory:
    gzip_body: bytes

    @cached_property
    def identity_body(self) -> bytes:
        return gzip.decompress(self.gzip_body)


@lru_cache(maxsize=MAX_CACHED_DIRECTORIES)
def get_rendered_directory(
    *, version: DirectoryVersion, render: Callable[[UUID], bytes]
) -> RenderedDirectory:
    """Return the directory at `version` or newer. `render` maps a fair id to its JSON bytes."""
    with transaction.atomic():
        # Concurrent requests wait on this row lock, then find the snapshot current.
        snapshot, _ = DirectorySnapshot.objects.select_for_update(no_key=True).get_or_create(
            fair_id=version.fair_id
        )
        if snapshot.revision < version.revision:
            # The revision is read before the content: an edit that commits between the two reads
            # then causes another rebuild instead of being missed.
            snapshot.revision = Fair.objects.get(id=version.fair_id).revision
            snapshot.gzip_body = gzip.compress(render(version.fair_id), compresslevel=6)
            snapshot.save()
    return RenderedDirectory(bytes(snapshot.gzip_body))
