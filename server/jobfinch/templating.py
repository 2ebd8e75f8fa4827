"""Renders the Jinja templates of mail and public pages. `.html` templates escape every value."""

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

environment = Environment(
    loader=PackageLoader("jobfinch", "."),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_template(path: str, **values: object) -> str:
    """Render the template at `path`, which is relative to the `jobfinch` package."""
    return environment.get_template(path).render(values)
