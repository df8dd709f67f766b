<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="cuepin_bubble_channel">Bubble</string>
  <string name="cuepin_bubble_title">The bubble is on</string>
  <string name="cuepin_bubble_text">Tap it while a video plays to keep the moment.</string>
  <string name="cuepin_bubble_stop">Stop</string>
</resources>
