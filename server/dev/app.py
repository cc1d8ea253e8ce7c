"""The API with CORS, which only the browser preview needs: `uvicorn dev.app:app`."""

from starlette.middleware.cors import CORSMiddleware

from jalon.main import create_app

app = CORSMiddleware(
    create_app(),
    allow_origins=["*"],
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["Retry-After"],
)
