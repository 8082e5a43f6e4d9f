<!doctype html>
<title>Letcord</title>
<script src="/toExpo.js"></script>
