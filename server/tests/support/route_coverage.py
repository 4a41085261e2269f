import re
from fnmatch import fnmatchcase


def list_uncalled_routes(app, request_paths):
    """Return the path templates of the FastAPI `app` that none of `request_paths` reaches."""
    templates = list(app.openapi()["paths"])
    called_templates = {find_template(templates, path) for path in request_paths}
    return [template for template in templates if template not in called_templates]


def list_uncalled_endpoints(fake_provider_app, provider_requests):
    paths = [f"/{request.url.host}{request.url.path}" for request in provider_requests]
    return list_uncalled_routes(fake_provider_app, paths)


def find_template(templates, path):
    matches = (item for item in templates if fnmatchcase(path, re.sub(r"{\w+}", "?*", item)))
    # A parameter matches slashes too, so `/products/{productId}` also matches an image's path.
    return max(matches, key=len, default=None)
