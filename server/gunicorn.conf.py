"""gunicorn reads this file from the working directory."""

import logging

from pinfolio.logs import redact_request_data

worker_class = "gevent"
control_socket_disable = True

accesslog = "-"
# The default format includes the query string, which holds coordinates. %(U)s is the path alone.
access_log_format = "%(t)s %(m)s %(U)s %(s)s %(M)sms"

logging.getLogger("gunicorn.error").addFilter(redact_request_data)
