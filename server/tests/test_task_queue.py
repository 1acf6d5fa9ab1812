import ssl


def test_celery_verifies_certificate_of_tls_broker(create_client, closed_port):
    client = create_client(redis_url=f"rediss://127.0.0.1:{closed_port}")

    connection = client.application.extensions["celery"].connection_for_write()

    assert connection.ssl == {"ssl_cert_reqs": ssl.CERT_REQUIRED}
