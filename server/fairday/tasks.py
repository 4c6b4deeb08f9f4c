"""Periodic Celery tasks."""
