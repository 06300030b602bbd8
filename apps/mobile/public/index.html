<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#170d08" />
    <meta
      name="description"
      content="Incidents, road conditions and cameras, with an alert for every real change."
    />
    <title>Road Conditions</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #120905;
      }
      #root {
        display: flex;
      }
      noscript {
        color: #ece3d6;
      }
    </style>
  </head>
  <body>
    <noscript>Road Conditions needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
