<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1" />
<meta name="referrer" content="strict-origin-when-cross-origin" />
<style>
  html,
  body,
  #player {
    display: block;
    width: 100%;
    height: 100%;
    margin: 0;
    background: black;
  }
</style>
<div id="player"></div>
<script src="player.ts"></script>
