from urllib.parse import urlencode

import urllib3
from werkzeug import Response

# The app's own limit: a slower response fails the test.
REQUEST_TIMEOUT_SECONDS = 30


class HttpClient:
    """Calls a real server through the interface of Flask's test client."""

    def __init__(self, base_url):
        self.base_url = base_url

    def open(self, path, method, query_string=None, data=None, **options):
        query = f"?{urlencode(query_string)}" if query_string else ""
        with urllib3.PoolManager(timeout=REQUEST_TIMEOUT_SECONDS, retries=False) as pool:
            response = pool.request(method, self.base_url + path + query, body=data, **options)
        return Response(response.data, response.status, list(response.headers.items()))

    def get(self, path, **options):
        return self.open(path, "GET", **options)

    def post(self, path, **options):
        return self.open(path, "POST", **options)
