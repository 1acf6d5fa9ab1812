"""The Pinfolio API.

This module imports nothing: gunicorn.conf.py loads it before gevent patches the standard library.
"""
