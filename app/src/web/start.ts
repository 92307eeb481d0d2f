// What a browser needs before the app loads. A phone needs none of it.
