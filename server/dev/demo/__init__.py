"""The fictional schools, fairs and users that `python -m dev.prepare` seeds."""
