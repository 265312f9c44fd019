"""Runs deploy/nginx with only its addresses and file paths replaced."""

import grp
import os
import pwd
import shutil
import ssl
from dataclasses import dataclass
from pathlib import Path

import trustme

from service_stack.processes import (
    HOST,
    REPOSITORY_DIRECTORY,
    ServiceProcess,
    find_executable,
    find_free_port,
    is_port_open,
)

# The logs and gzip settings are the least favorable that doormark.conf could inherit.
MAIN_CONFIGURATION = """
daemon off;
pid nginx.pid;
error_log stderr info;
events { worker_connections 768; }
http {
    access_log nginx-default-access.log;
    gzip on;
    gzip_types *;
    client_body_temp_path nginx-temp;
    proxy_temp_path nginx-temp;
    fastcgi_temp_path nginx-temp;
    scgi_temp_path nginx-temp;
    uwsgi_temp_path nginx-temp;
    include doormark.conf;
}
"""


@dataclass(frozen=True)
class Nginx:
    process: ServiceProcess
    http_port: int
    admin_port: int
    certificate_authority: trustme.CA

    def create_ssl_context(self) -> ssl.SSLContext:
        context = ssl.SSLContext(ssl.PROTOCOL_TLS_CLIENT)
        self.certificate_authority.configure_trust(context)
        return context


def create_nginx(directory: Path, api_ports: list[int], admin_process_port: int) -> Nginx:
    certificate_authority = trustme.CA()
    certificate = certificate_authority.issue_cert(HOST)
    certificate.cert_chain_pems[0].write_to_path(directory / "fullchain.pem")
    certificate.private_key_pem.write_to_path(directory / "privkey.pem")

    http_port, https_port, admin_port = find_free_port(), find_free_port(), find_free_port()
    shutil.copytree(REPOSITORY_DIRECTORY / "deploy/nginx", directory / "nginx")
    _replace_in_file(
        directory / "nginx/doormark.conf",
        {
            "listen 80": f"listen {HOST}:{http_port}",
            "listen 443": f"listen {HOST}:{https_port}",
            "listen [::]": "# listen [::]",
            "listen 127.0.0.1:8443": f"listen {HOST}:{admin_port}",
            "127.0.0.1:8001": f"{HOST}:{api_ports[0]}",
            "127.0.0.1:8002": f"{HOST}:{api_ports[1]}",
            "127.0.0.1:8100": f"{HOST}:{admin_process_port}",
            "/etc/letsencrypt/live/example.com": str(directory),
        },
    )
    _replace_in_file(
        directory / "nginx/snippets/doormark-server.conf", {"/var/log/nginx": str(directory)}
    )
    (directory / "nginx/nginx.conf").write_text(MAIN_CONFIGURATION)

    user_name, group_name = pwd.getpwuid(os.geteuid()).pw_name, grp.getgrgid(os.getegid()).gr_name
    process = ServiceProcess(
        [
            find_executable("nginx"),
            *("-p", directory, "-c", "nginx/nginx.conf", "-e", "stderr"),
            *("-g", f"user {user_name} {group_name};"),
        ],
        log_path=directory / "nginx-error.log",
        is_ready=lambda: is_port_open(https_port),
        port=https_port,
    )
    return Nginx(process, http_port, admin_port, certificate_authority)


def _replace_in_file(path: Path, replacements: dict[str, str]) -> None:
    text = path.read_text()
    for old_text, new_text in replacements.items():
        if old_text not in text:
            raise ValueError(f"{path.name} does not contain {old_text!r}")
        text = text.replace(old_text, new_text)
    path.write_text(text)
