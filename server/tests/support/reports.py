from uuid import uuid4

PNG_CONTENT = b"\x89PNG\r\n\x1a\n" + bytes(range(256))


def submit_report(client, screenshot=None, **fields):
    fields = {
        "id": str(uuid4()),
        "kind": "error",
        "text": "Le total est faux",
        "screen": "Explanation",
        "ruleSetVersion": "1",
        **fields,
    }
    parts = {name: (None, value) for name, value in fields.items()}
    if screenshot is not None:
        parts["screenshot"] = ("screenshot.png", screenshot, "image/png")
    return client.post("/reports", files=parts)
