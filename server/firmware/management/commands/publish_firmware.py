from pathlib import Path
from typing import Any

from django.core.files.uploadedfile import SimpleUploadedFile
from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.utils.datastructures import MultiValueDict

from firmware.forms import FirmwareReleaseForm


class Command(BaseCommand):
    help = "Publishes a firmware image and records its size and SHA-256."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("release_version", help="MAJOR.MINOR.PATCH")
        parser.add_argument("image_path", type=Path)
        parser.add_argument("--notes", required=True, help="Release notes that drivers see.")

    def handle(self, *, release_version: str, image_path: Path, notes: str, **options: Any) -> None:
        try:
            image = SimpleUploadedFile(image_path.name, image_path.read_bytes())
        except OSError as error:
            raise CommandError(f"Cannot read image_path {image_path}: {error.strerror}") from error

        form = FirmwareReleaseForm(
            {"version": release_version, "notes": notes}, MultiValueDict({"image": [image]})
        )
        if not form.is_valid():
            raise CommandError(f"Invalid release:\n{form.errors.as_text()}")
        release = form.save()
        self.stdout.write(
            f"Published {release.version}: {release.size_bytes} bytes, sha256 {release.sha256}"
        )
