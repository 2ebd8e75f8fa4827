<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Local stand-in for Google</title>
    <style>
      :root {
        color-scheme: light dark;
        font:
          16px/1.4 system-ui,
          sans-serif;
      }
      main {
        max-width: 24rem;
        margin: 0 auto;
        padding: 0.5rem;
      }
      form {
        display: grid;
        gap: 0.5rem;
        margin-bottom: 0.5rem;
      }
      button,
      input {
        padding: 0.6rem;
        font: inherit;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>Choose an account</h1>
      <p>This local OpenID provider stands in for Google.</p>
      <form method="post">
        <input type="hidden" name="email_verified" value="on" />
        <input type="hidden" name="hd" value="example.com" />
        <button name="email" value="maya@example.com">maya@example.com (Workspace)</button>
      </form>
      <form method="post">
        <input type="hidden" name="email_verified" value="on" />
        <button name="email" value="jobfinch_tester@gmail.com">jobfinch_tester@gmail.com (Gmail)</button>
        <button name="email" value="sam@example.com">sam@example.com (not hosted by Google)</button>
      </form>

      <h2>Use another account</h2>
      <form method="post">
        <label for="email">Email</label>
        <input id="email" name="email" type="email" required />
        <label for="sub">Subject (optional)</label>
        <input id="sub" name="sub" />
        <label for="hd">Hosted domain (optional)</label>
        <input id="hd" name="hd" />
        <label><input name="email_verified" type="checkbox" checked /> Verified</label>
        <button>Continue</button>
      </form>
      <form method="post"><button>Cancel</button></form>
    </main>
  </body>
</html>
