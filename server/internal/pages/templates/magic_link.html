{{template "head" "Sign in"}}
<meta http-equiv="refresh" content="0; url=storypole://magic?token={{urlquery .}}">
</head>
<body>
<main>
  <p class="brand">Storypole</p>
  <h1>Finish signing in</h1>
  <p>If the app hasn't opened by itself, tap the button.</p>
  <a class="button" href="storypole://magic?token={{.}}">Open Storypole</a>
  <p class="note">On a computer? Open the email on the phone that has Storypole. The link works once, for 15 minutes after you asked for it.</p>
</main>
</body>
</html>
