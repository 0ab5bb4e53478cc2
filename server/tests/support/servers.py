import asyncio
import socket
from contextlib import asynccontextmanager

import uvicorn

from dev.loopback import HOST


@asynccontextmanager
async def serve_on_loopback(app):
    """Serve `app` on the running event loop, without its jobs, and yield its host and port."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with socket.create_server((HOST, 0)) as listener:
        serving = asyncio.create_task(server.serve([listener]))
        yield f"{HOST}:{listener.getsockname()[1]}"
        server.should_exit = True
        await serving
