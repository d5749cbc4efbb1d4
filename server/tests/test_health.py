def test_health_reports_ok(anonymous_client):
    assert anonymous_client.get("/health").json == {"status": "ok"}
