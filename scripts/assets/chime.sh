#!/usr/bin/env bash
# The sound at the end of a timer: two bell-like notes, a fifth apart. Needs FFmpeg.
set -euo pipefail
cd "$(dirname "$0")/../.."

first='sin(2*PI*880*t)*exp(-6*t)*min(1,t*300)'
second='sin(2*PI*1320*t)*exp(-5*(t-0.18))*clip((t-0.18)*300,0,1)'
ffmpeg -y -loglevel error -f lavfi -i "aevalsrc='0.7*($first+$second)':s=22050:d=1" \
  -af afade=t=out:st=0.85:d=0.15 -bitexact apps/mobile/src/assets/chime.wav
