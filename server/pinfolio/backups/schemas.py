"""Request and response bodies of the backup endpoints."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from pinfolio.schemas import Schema

MAX_DATABASE_INTEGER = 2**31 - 1

Count = Annotated[int, Field(ge=0, le=MAX_DATABASE_INTEGER, strict=True)]
Sha256 = Annotated[str, Field(pattern="^[0-9a-f]{64}$")]


class BackupFileInfo(Schema):
    sha256: Sha256
    size_bytes: int = Field(ge=1, strict=True)


class BackupManifest(Schema):
    schema_version: Count
    map_count: Count
    marker_count: Count
    image_count: Count
    data: BackupFileInfo
    images: list[BackupFileInfo] = Field(
        fail_fast=True, description="Identical entries are merged."
    )


class Backup(Schema):
    id: UUID
    status: Literal["uploading", "done"]
    created_at: datetime
    completed_at: datetime | None
    schema_version: int
    map_count: int
    marker_count: int
    image_count: int
    size_bytes: int = Field(description="The total size of data.json and the distinct images.")
    data: BackupFileInfo


class BackupList(Schema):
    backups: list[Backup]


class MissingFiles(Schema):
    is_data_missing: bool
    image_ids: list[Sha256] = Field(description="The SHA-256 of each image to upload.")
