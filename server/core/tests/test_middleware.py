import httpx2

from config.asgi import application


async def test_oversized_body_gets_413_before_it_is_read_completely():
    sent_chunk_count = 0

    async def generate_chunks():
        nonlocal sent_chunk_count
        for _ in range(100):
            sent_chunk_count += 1
            yield bytes(1024 * 1024)

    async with httpx2.AsyncClient(transport=httpx2.ASGITransport(application)) as client:
        response = await client.post("http://testserver/reports", content=generate_chunks())

    assert (response.status_code, response.json()["code"]) == (413, "payloadTooLarge")
    assert sent_chunk_count == 7


async def test_unknown_charset_in_content_type_parameter_gets_400():
    headers = {"Content-Type": "application/json; name*=unknown''value"}

    async with httpx2.AsyncClient(transport=httpx2.ASGITransport(application)) as client:
        response = await client.post("http://testserver/auth/code", headers=headers, content="{}")

    assert (response.status_code, response.json()["code"]) == (400, "parseError")


async def test_nul_in_query_string_gets_400():
    async with httpx2.AsyncClient(transport=httpx2.ASGITransport(application)) as client:
        response = await client.get("http://testserver/admin/?status=%00")

    assert (response.status_code, response.json()["code"]) == (400, "parseError")
