#!/usr/bin/env bash
# Renders Home's photos and Welcome's montage. Usage: imagery.sh FOLDER_FOR_RENDERS
#
# Needs Blender 3.4, NumPy, the Inter font and FFmpeg. OIDN_LIB names libOpenImageDenoise.so.
# A render takes minutes, so one that is in the folder already is used as it is.
set -euo pipefail
renders=$(realpath "$1")
cd "$(dirname "$0")"
assets=../../apps/mobile/src/assets
ffmpeg=(ffmpeg -y -loglevel error)

render() {
  [ -f "$renders/$1-$3.png" ] ||
    blender -b --python-exit-code 1 -P still-life.py -- "$1" "$2" "$3" 24 "$renders/$1-$3.png"
}

for shot in ${PHOTOS:-row morning pair grip step}; do
  render "$shot" 1200 1200
  "${ffmpeg[@]}" -i "$renders/$shot-1200.png" -q:v 4 "$assets/$shot.jpg"
done

# Each shot zooms for four seconds and fades into the next. The first comes again at the end,
# and the cut at both ends falls on the same frame of it, so that the loop has no seam.
inputs=()
graph=
shots=(morning pair grip step morning)
for index in "${!shots[@]}"; do
  render "${shots[index]}" 900 1800
  inputs+=(-i "$renders/${shots[index]}-1800.png")
  graph+="[$index]scale=3600:-1,zoompan=z=1+on/1500:x=iw/2-iw/zoom/2:y=ih/3-ih/zoom/3:d=120:s=720x1440:fps=30[shot$index];"
done
graph+="[shot0][shot1]xfade=offset=3[a];[a][shot2]xfade=offset=6[b];[b][shot3]xfade=offset=9[c];"
graph+="[c][shot4]xfade=offset=12,trim=1:13,setpts=PTS-STARTPTS,format=yuv420p"

"${ffmpeg[@]}" "${inputs[@]}" -filter_complex "$graph" -an -crf 25 -movflags +faststart "$assets/montage.mp4"
"${ffmpeg[@]}" -i "$assets/montage.mp4" -frames:v 1 -q:v 3 "$assets/montage-still.jpg"
