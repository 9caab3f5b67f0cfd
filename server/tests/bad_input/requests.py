import json
from dataclasses import dataclass, field, replace
from functools import cache
from itertools import cycle, islice
from random import Random
from urllib.parse import quote, urlencode

from schemathesis import GenerationMode
from schemathesis.core import NOT_SET

from tests.bad_input.generation import SEED, generate_examples
from tests.bad_input.operations import OPERATIONS_BY_LABEL, get_field_schemas
from tests.factories.media import build_jpeg

FORM_MEDIA_TYPE = "application/x-www-form-urlencoded"
MAX_SEARCH_REQUEST_COUNT = 40


@dataclass(frozen=True)
class Request:
    """Encodes NUL bytes, lone surrogates and NaN, which httpx would refuse to send."""

    method: str
    path_template: str
    path: dict = field(default_factory=dict)
    query: dict = field(default_factory=dict)
    body: object = None
    media_type: str | None = None

    def replace_field(self, location, name, value):
        return replace(self, **{location: (getattr(self, location) or {}) | {name: value}})

    async def send(self, client):
        segments = {name: quote(encode_text(str(value)), "") for name, value in self.path.items()}
        url = f"{self.path_template.format(**segments)}?{encode_form(self.query)}"
        try:
            return await client.request(self.method, url, **self.encode_body())
        except Exception as error:
            error.add_note(f"Raised by {ascii(self)[:2000]}")
            raise

    def encode_body(self):
        if self.media_type is None:
            return {}
        is_form = "form" in self.media_type and isinstance(self.body, dict)
        if is_form and self.media_type != FORM_MEDIA_TYPE:
            parts = {name: (None, encode_text(str(value))) for name, value in self.body.items()}
            return {"files": parts | {"file": build_jpeg()}}
        content = encode_form(self.body) if is_form else json.dumps(self.body, default=repr)
        return {"content": content, "headers": {"Content-Type": self.media_type}}


def encode_text(text):
    return text.encode(errors="surrogatepass")


def encode_form(fields):
    present_fields = {name: value for name, value in fields.items() if value is not None}
    return urlencode(present_fields, doseq=True, errors="surrogatepass")


@cache
def generate_requests(label, mode):
    operation = OPERATIONS_BY_LABEL[label]
    return [
        Request(
            method=case.method,
            path_template=operation.path,
            path=case.path_parameters,
            query=case.query,
            body=None if case.body is NOT_SET else case.body,
            media_type=case.media_type,
        )
        for case in generate_examples(operation.as_strategy(mode))
    ]


def insert_real_values(request, real_values, random):
    """Replace generated ids, tokens and dates, so that `request` gets past the first lookup."""
    for location in ("path", "query", "body"):
        fields = getattr(request, location)
        for name, value in fields.items() if isinstance(fields, dict) else ():
            if value is not None and (candidates := real_values.list_candidates(name)):
                candidate = random.choice(candidates)
                real_value = [candidate] if isinstance(value, list) else candidate
                request = request.replace_field(location, name, real_value)
    # These two ids must belong together.
    if request.path.keys() == real_values.record_path.keys():
        return replace(request, path=real_values.record_path)
    return request


async def find_accepted_request(label, real_values, send_request):
    """Return a request that succeeds or, if the search finds none, the last one tried."""
    random = Random(SEED)
    generated_requests = cycle(generate_requests(label, GenerationMode.POSITIVE))
    for generated_request in islice(generated_requests, MAX_SEARCH_REQUEST_COUNT):
        request = insert_real_values(generated_request, real_values, random)
        # Some rules need a field that the schema marks as optional.
        for location, name in get_field_schemas(OPERATIONS_BY_LABEL[label]):
            if (candidates := real_values.list_candidates(name)) and random.random() < 0.5:
                request = request.replace_field(location, name, random.choice(candidates))
        if (await send_request(request)).is_success:
            break
    return request
