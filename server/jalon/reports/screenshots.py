from dataclasses import dataclass

from fastapi import UploadFile

from jalon.errors import ApiError, FieldError

MAX_SCREENSHOT_BYTES = 5 * 1024 * 1024

SIGNATURE_BY_MEDIA_TYPE = {"image/png": b"\x89PNG\r\n\x1a\n", "image/jpeg": b"\xff\xd8\xff"}


@dataclass(frozen=True)
class Screenshot:
    content: bytes
    media_type: str


async def read_screenshot(upload: UploadFile) -> Screenshot:
    """The type comes from the content: a client can declare any name and type."""
    content = await upload.read()
    if len(content) > MAX_SCREENSHOT_BYTES:
        raise ApiError("payload_too_large", f"screenshot exceeds {MAX_SCREENSHOT_BYTES} bytes")
    for media_type, signature in SIGNATURE_BY_MEDIA_TYPE.items():
        if content.startswith(signature):
            return Screenshot(content, media_type)
    raise ApiError(
        "validation_failed",
        "screenshot is neither a PNG nor a JPEG image",
        fields=[FieldError(path="screenshot", code="unsupported_image_type")],
    )
