{% extends "layout.html" %}
{% block content %}
<div
  id="authorization"
  data-redirect-uri="{{ authorization.redirect_uri }}"
  data-code-challenge="{{ authorization.code_challenge }}"
  {% if let Some(oauth_state) = oauth_state %}data-state="{{ oauth_state }}"{% endif %}
>
  <form id="email-step" novalidate>
    <h1>Open your diary</h1>
    <p class="lead">New here or coming back, we'll email you a code. No password to remember.</p>
    <label for="email">Email address</label>
    <input
      id="email"
      type="email"
      autocomplete="email"
      autocapitalize="none"
      spellcheck="false"
      enterkeyhint="send"
      placeholder="you@example.com"
      aria-describedby="email-error"
      required
    />
    <p id="email-error" class="error" role="alert"></p>
    <button class="primary" type="submit">Send code</button>
    <div class="links">
      <button id="have-code" type="button">I already have a code</button>
    </div>
  </form>

  <form id="code-step" novalidate hidden>
    <h1>Check your inbox</h1>
    <p class="lead">Enter the code we sent to <strong id="recipient"></strong>.</p>
    <label for="code">Six-digit code</label>
    <input
      id="code"
      inputmode="numeric"
      autocomplete="one-time-code"
      enterkeyhint="go"
      placeholder="······"
      aria-describedby="code-error"
      required
    />
    <p id="code-error" class="error" role="alert"></p>
    <p id="code-status" class="status" role="status"></p>
    <button class="primary" type="submit">Sign in</button>
    <div class="links">
      <button id="resend-code" type="button">Send a new code</button>
      <button id="change-email" type="button">Change email</button>
    </div>
  </form>

  <section id="done-step" hidden>
    <h1>You're in</h1>
    <p class="lead">Taking you back to your diary.</p>
    <p id="done-error" class="error" role="alert"></p>
    <button id="open-app" class="primary" type="button">Open Stamplet</button>
  </section>

  <noscript><p class="error">Turn on JavaScript in your browser to sign in.</p></noscript>
</div>
<script type="module" src="assets/sign-in.js"></script>
{% endblock %}
