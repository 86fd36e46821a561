"""An MM4 relay on aiosmtpd that requires STARTTLS.

Usage: mmsc.py CERTIFICATE_AND_KEY_FILE. It prints its port and reads the server's MM4 port from
stdin. It prints each mail as a JSON line, reports it as retrieved, and replies as the first recipient.
"""

import asyncio
import base64
import email
import email.message
import email.policy
import json
import smtplib
import ssl
import sys

from aiosmtpd.smtp import SMTP

certificate_file = sys.argv[1]


def create_mail(message_type, message_id, sender, recipients):
    mail = email.message.EmailMessage()
    mail["X-Mms-Message-Type"] = message_type
    mail["X-Mms-Message-ID"] = message_id
    mail["From"] = sender
    mail["To"] = ", ".join(recipients)
    return mail


def send_replies(server_port, envelope, message_id, picture):
    company = envelope.mail_from
    with smtplib.SMTP("127.0.0.1", server_port, local_hostname="carrier.test") as client:
        client.starttls(context=ssl.create_default_context(cafile=certificate_file))
        for recipient in envelope.rcpt_tos:
            report = create_mail("MM4_delivery_report.REQ", message_id, recipient, [company])
            report["X-Mms-MM-Status-Code"] = "Retrieved"
            client.send_message(report)
        sender, *others = envelope.rcpt_tos
        reply = create_mail("MM4_forward.REQ", '"reply"', sender, [*others, company])
        reply.set_content("Très bien, à demain", charset="iso-8859-1", cte="quoted-printable")
        reply.add_attachment(picture, maintype="image", subtype="png", filename="reçu.png")
        client.send_message(reply, to_addrs=[company])


class Handler:
    server_port = None

    async def handle_DATA(self, server, session, envelope):
        mail = email.message_from_bytes(envelope.content, policy=email.policy.strict)
        picture = next(mail.iter_attachments()).get_content()
        summary = {
            "messageType": mail["X-Mms-Message-Type"],
            "from": envelope.mail_from,
            "to": [address.addr_spec for address in mail["To"].addresses],
            "picture": base64.b64encode(picture).decode(),
        }
        print(json.dumps(summary), flush=True)
        send_replies(self.server_port, envelope, mail["X-Mms-Message-ID"], picture)
        return "250 OK"


async def serve():
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_file)
    handler = Handler()
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(handler, hostname="carrier.test", tls_context=context, require_starttls=True), "127.0.0.1", 0
    )
    print(server.sockets[0].getsockname()[1], flush=True)
    handler.server_port = int(sys.stdin.readline())
    await server.serve_forever()


asyncio.run(serve())
