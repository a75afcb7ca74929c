<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Offerbound preview</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/preview.css" />
    </head>
    <body>
        <div id="root"></div>
        <script>
            new EventSource('/reloads').onmessage = () => location.reload();
        </script>
        <script src="/preview.js"></script>
    </body>
</html>
