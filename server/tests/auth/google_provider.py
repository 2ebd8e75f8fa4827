"""Google's HTTP endpoints as an httpx transport. The browser tests use a real OpenID provider."""

import time
from urllib.parse import parse_qsl

import httpx2
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from joserfc import jwt
from joserfc.jwk import RSAKey

ISSUER = "https://accounts.example.com"
CLIENT_ID = "test-client"
SIGNING_KEY = RSAKey.generate_key(2048, {"kid": "test-key"})


class GoogleProvider:
    def __init__(self):
        self.authorization_parameters = {}
        self.claims = {}

    def handle_request(self, request):
        if request.url.path == "/jwks":
            return httpx2.Response(200, json={"keys": [SIGNING_KEY.as_dict(private=False)]})
        if request.url.path == "/token":
            return self.issue_id_token(dict(parse_qsl(request.content.decode())))
        endpoints = {"authorization_endpoint": "/authorize", "token_endpoint": "/token", "jwks_uri": "/jwks"}
        return httpx2.Response(200, json={"issuer": ISSUER} | {name: ISSUER + path for name, path in endpoints.items()})

    def issue_id_token(self, form):
        if create_s256_code_challenge(form["code_verifier"]) != self.authorization_parameters["code_challenge"]:
            return httpx2.Response(400, json={"error": "invalid_grant"})
        now = int(time.time())
        claims = {
            "iss": ISSUER,
            "aud": CLIENT_ID,
            "iat": now,
            "exp": now + 60,
            "nonce": self.authorization_parameters["nonce"],
            "sub": "1001",
            "email": "maya@gmail.com",
            "email_verified": True,
            **self.claims,
        }
        id_token = jwt.encode({"alg": "RS256", "kid": SIGNING_KEY.kid}, claims, SIGNING_KEY)
        return httpx2.Response(200, json={"access_token": "unused", "token_type": "Bearer", "id_token": id_token})
