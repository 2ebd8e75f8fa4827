def post_letter(client, seeker, **fields):
    body = {"title": "Analyst roles", "body": "<p>Dear team,</p>", **fields}
    return client.post("/cover-letters", json=body, headers=seeker.headers)


def create_letter(client, seeker, **fields):
    return post_letter(client, seeker, **fields).raise_for_status().json()


def put_letter(client, seeker, letter, **fields):
    body = {"title": letter["title"], "body": letter["body"], "version": letter["version"], **fields}
    return client.put(f"/cover-letters/{letter['id']}", json=body, headers=seeker.headers)


def list_letters(client, seeker):
    return client.get("/cover-letters", headers=seeker.headers).json()["items"]
