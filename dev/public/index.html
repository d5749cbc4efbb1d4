<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Blazebook preview</title>
        <link rel="icon" href="data:," />
        <style>
            html,
            body,
            #root {
                height: 100%;
            }
            body {
                overflow: hidden;
            }
            #root {
                display: flex;
            }
            /* The rest makes react-native-web's controls look as they do on a phone. */
            input,
            textarea {
                outline: none;
            }
            textarea {
                field-sizing: content;
            }
            div:has(+ input[role="switch"]) {
                background-image: linear-gradient(#fff, #fff);
            }
        </style>
    </head>
    <body>
        <div id="root"></div>
    </body>
</html>
