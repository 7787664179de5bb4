<!doctype html>
<script type="module" src="./inBrowser.js"></script>
