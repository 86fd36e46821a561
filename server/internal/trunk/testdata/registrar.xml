<?xml version="1.0" encoding="UTF-8"?>
<!-- A sipp registrar. It exits with status 0 only after a REGISTER with the digest of acme and secret. -->
<scenario name="Digest registrar">
  <recv request="REGISTER"/>
  <send><![CDATA[
    SIP/2.0 401 Unauthorized
    [last_Via:]
    [last_From:]
    [last_To:];tag=registrar
    [last_Call-ID:]
    [last_CSeq:]
    WWW-Authenticate: Digest realm="carrier", nonce="5f2c9a", algorithm=MD5, qop="auth"
    Content-Length: 0

  ]]></send>
  <recv request="REGISTER">
    <action>
      <verifyauth assign_to="isAuthorized" username="acme" password="secret"/>
    </action>
  </recv>
  <nop test="isAuthorized" next="authorized"/>
  <recv request="NEVER" timeout="100"/>
  <label id="authorized"/>
  <send><![CDATA[
    SIP/2.0 200 OK
    [last_Via:]
    [last_From:]
    [last_To:];tag=registrar
    [last_Call-ID:]
    [last_CSeq:]
    [last_Contact:];expires=120
    Content-Length: 0

  ]]></send>
</scenario>
