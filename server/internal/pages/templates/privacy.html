{{template "head" "Privacy"}}
</head>
<body>
<main>
  <p class="brand">Storypole</p>
  <h1>Privacy</h1>
  <p>Storypole has no ads and no tracking, and we never sell your data. It is run by {{.Name}}.</p>

  <h2>What we store, and why</h2>
  <ul>
    <li><strong>Your account:</strong> your email, a hash of your password, your unit settings and your sign-ins, so that you can sign in.</li>
    <li><strong>Your work:</strong> jobs, notes, hours, saved calculations, and the client details you enter, so that they reach your other devices.</li>
    <li><strong>Voice clips</strong> of measurements that you save to a job. Other clips stay on your phone.</li>
    <li><strong>Your plan:</strong> the end of your trial, and your subscription's store reference and status. We never see your card.</li>
    <li><strong>Server records:</strong> the kind, time and outcome of each request, without its content. To limit sign-in attempts, we keep a hash of your IP address and email for about an hour.</li>
  </ul>

  <h2>What stays on your phone</h2>
  <p>The microphone is used only while you record a clip. The motion sensor is used only by the spirit level, and its readings are never sent. Storypole doesn't read your location or contacts.</p>

  <h2>Who else sees it</h2>
  <p>The companies that host our server and deliver sign-in emails handle data on our behalf. When you subscribe, Apple or Google receives an identifier of your account, so that the purchase can be matched to it.</p>

  <h2>How long we keep it</h2>
  <p>We keep your work until you delete your account. An item that you delete stays on the server, marked as deleted, so that your other devices learn of it. A voice clip is erased about 30 days after nothing refers to it. The record of a sign-in link is erased after about a week.</p>

  <h2>Your choices</h2>
  <p>You can edit your work in the app, export it from Settings, and <a href="delete-account">delete your account</a>. For anything else, write to {{template "contact" .}}.</p>
  {{template "links"}}
</main>
</body>
</html>
