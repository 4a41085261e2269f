<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>$title</title>
    <style>
      body { max-width: 40rem; margin: 0 auto; padding: 1rem; font: 1rem/1.5 system-ui, sans-serif; }
      section { margin-top: 1.5rem; border-top: 1px solid #8886; }
      h1 { line-height: 1.2; }
      h2 { margin-bottom: 0.5rem; font-size: 1.25rem; }
      h3 { margin: 0; font-size: 1rem; }
      p { margin-top: 0; }
    </style>
  </head>
  <body>
    <main>
      <h1>$title</h1>
      <p>$summary</p>
      $sections
    </main>
  </body>
</html>
