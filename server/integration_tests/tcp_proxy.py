import asyncio
from contextlib import suppress
from threading import Thread

from dev.processes import find_free_port

BUFFER_BYTES = 64 * 1024


class TcpProxy:
    """Forwards a loopback port to a service, so that a test can stop it for one client only."""

    def __init__(self, target_address):
        """target_address is (host, port), or the path of a Unix socket."""
        self.port = find_free_port()
        self._target_address = target_address
        self._writers = []
        self._loop = asyncio.new_event_loop()

    def __enter__(self):
        Thread(target=self._loop.run_forever, daemon=True).start()
        self.start()
        return self

    def __exit__(self, *_):
        self.stop()
        self._loop.call_soon_threadsafe(self._loop.stop)

    def start(self):
        self._server = self._run(asyncio.start_server(self._forward, "127.0.0.1", self.port))

    def stop(self):
        """Refuse new connections and close the open ones."""
        self._run(self._close_connections())

    def _run(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self._loop).result()

    async def _close_connections(self):
        self._server.close()
        tasks = asyncio.all_tasks() - {asyncio.current_task()}
        for task in tasks:
            task.cancel()
        while self._writers:
            self._writers.pop().transport.abort()
        await asyncio.gather(*tasks, return_exceptions=True)

    async def _forward(self, client_reader, client_writer):
        self._writers.append(client_writer)
        with suppress(asyncio.CancelledError):
            target_reader, target_writer = await _open_connection(self._target_address)
            self._writers.append(target_writer)
            await asyncio.gather(
                _copy_stream(client_reader, target_writer),
                _copy_stream(target_reader, client_writer),
            )


async def _open_connection(address):
    if isinstance(address, str):
        return await asyncio.open_unix_connection(address)
    return await asyncio.open_connection(*address)


async def _copy_stream(reader, writer):
    with suppress(ConnectionError):
        while data := await reader.read(BUFFER_BYTES):
            writer.write(data)
            await writer.drain()
    writer.close()
