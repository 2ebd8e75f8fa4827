<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <title>Signing in…</title>
  <script>
    window.opener.postMessage({ redirectUrl: location.href }, location.origin);
  </script>
</html>
