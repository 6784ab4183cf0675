{{template "head" "Delete your account"}}
</head>
<body>
<main>
  <p class="brand">Storypole</p>
  <h1>Delete your account</h1>

  <h2>In the app</h2>
  <p>Open Settings, tap <strong>Delete account</strong> and confirm. To keep a copy of your work, export it from Settings first.</p>

  <h2>Without the app</h2>
  <p>Write to {{template "contact" .}}, from your account's email address, and ask for the account to be deleted.</p>

  <h2>What is deleted</h2>
  <p>Your account, jobs, clients, notes, hours, calculations and voice clips are erased from the server at once, and can't be brought back. Copies in the server's backups go when those backups expire. On your other phones, uninstall Storypole to remove their copies.</p>

  <h2>Cancel your subscription too</h2>
  <p>Deleting your account doesn't stop the store from billing you. Cancel Pro in your <a href="https://apps.apple.com/account/subscriptions">App Store subscriptions</a> or <a href="https://play.google.com/store/account/subscriptions">Google Play subscriptions</a>.</p>
  {{template "links"}}
</main>
</body>
</html>
