{% extends "layout.html" %}
{% block content %}
<h1>This sign-in link won't work</h1>
<p class="lead">Close this page, go back to Stamplet and start signing in again.</p>
<details>
  <summary>Technical details</summary>
  <code>{{ cause }}</code>
</details>
{% endblock %}
