<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="robots" content="noindex" />
    <meta name="theme-color" content="#E3A7AD" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#5C343B" media="(prefers-color-scheme: dark)" />
    <title>Sign in to Stamplet</title>
    <link rel="icon" href="assets/stamps.svg" />
    <link rel="stylesheet" href="assets/sign-in.css" />
  </head>
  <body>
    <div class="page">
      <header><img src="assets/stamps.svg" alt="" width="390" height="220" /></header>
      <main>
        <p class="eyebrow">Stamplet</p>
        {% block content %}{% endblock %}
      </main>
      <footer>No feed, no followers, no likes.</footer>
    </div>
  </body>
</html>
