import pytest


@pytest.mark.parametrize("path", ["/health/live", "/health/ready"])
def test_health_endpoint_returns_ok(client, path):
    assert client.get(path).json == {"status": "ok"}


def test_response_is_not_cacheable(client):
    assert client.get("/health/live").headers["Cache-Control"] == "no-store"
