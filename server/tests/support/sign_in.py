EMAIL = "lea@example.org"


def request_code(client, email=EMAIL, language="fr", ip_address="192.0.2.1"):
    body = {"email": email, "language": language}
    return client.post("/auth/code", json=body, headers={"X-Forwarded-For": ip_address})


def verify_code(client, code, email=EMAIL, ip_address="192.0.2.1"):
    body = {"email": email, "code": code}
    return client.post("/auth/verify", json=body, headers={"X-Forwarded-For": ip_address})


def derive_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def age_sign_in_events(run_sql, seconds):
    run_sql("UPDATE sign_in_events SET created_at = created_at - :s * interval '1s'", s=seconds)
