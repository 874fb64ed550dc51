#!/usr/bin/env bash
# Renders Home's photos and Welcome's montage. Usage: imagery.sh FOLDER_FOR_RENDERS
#
# Needs Blender 3.4, NumPy, the Inter font and FFmpeg with librsvg. OIDN_LIB names libOpenImageDenoise.so.
# A render takes minutes, so one that is in the folder already is used as it is.
# PHOTOS names the still lifes to render for Home, if not all five.
set -euo pipefail
renders=$(realpath "$1")
cd "$(dirname "$0")/../.."
assets=apps/mobile/src/assets
ffmpeg=(ffmpeg -y -loglevel error)

# render SHOT WIDTH HEIGHT
render() {
  [ -f "$renders/$1-$3.png" ] ||
    blender -b --python-exit-code 1 -P scripts/assets/still-life.py -- "$1" "$2" "$3" 24 "$renders/$1-$3.png"
}

# Four seconds of a lifter's shadow on a wall, in the part of the render that starts at TOP.
# shadow EXERCISE SIDE_OF_BELL TOP HEIGHT
shadow() {
  local wall="$renders/$2" masks="$renders/$1-$4" part="format=gbrp,crop=1080:$4:0:$3"
  local -A feet_x=([left]=660 [right]=420)
  render "$2-lit" 1080 2160
  render "$2-shaded" 1080 2160
  npx tsx scripts/assets/shadow.ts "$1" "$2" 1080 "$4" "${feet_x[$2]}" $((984 - $3)) "$masks"
  "${ffmpeg[@]}" -r 30 -loop 1 -i "$wall-lit-2160.png" -r 30 -loop 1 -i "$wall-shaded-2160.png" -r 30 -i "$masks/%d.svg" \
    -filter_complex "[0]$part[lit];[1]$part[shaded];[2]format=gbrp,gblur=sigma=4[mask];[lit][shaded][mask]maskedmerge" \
    -t 4 -c:v libx264rgb -preset ultrafast -qp 0 "$masks.mkv"
}

for shot in ${PHOTOS-row morning pair grip step}; do
  render "$shot" 1200 1200
  "${ffmpeg[@]}" -i "$renders/$shot-1200.png" -q:v 4 "$assets/$shot.jpg"
done
shadow two-hand-swing right 300 1080
shadow goblet-squat right 300 1080
"${ffmpeg[@]}" -ss 0.75 -i "$renders/two-hand-swing-1080.mkv" -frames:v 1 -q:v 3 "$assets/swing.jpg"
"${ffmpeg[@]}" -ss 1.4 -i "$renders/goblet-squat-1080.mkv" -frames:v 1 -q:v 3 "$assets/squat.jpg"

# Each shot lasts four seconds and fades into the next. The first comes again at the end,
# and the cut at both ends falls on the same frame of it, so that the loop has no seam.
shadow two-hand-swing left 0 2160
shadow goblet-squat right 0 2160
shadow single-leg-deadlift left 0 2160
render grip 900 1800
render morning 900 1800
still=scale=3600:-1,zoompan=z=1+on/1500:x=iw/2-iw/zoom/2:y=ih/3-ih/zoom/3:d=120:s=720x1440:fps=30,format=yuv420p
moving=scale=720:1440,fps=30,format=yuv420p
"${ffmpeg[@]}" -i "$renders/two-hand-swing-2160.mkv" -i "$renders/grip-1800.png" -i "$renders/goblet-squat-2160.mkv" \
  -i "$renders/single-leg-deadlift-2160.mkv" -i "$renders/morning-1800.png" -filter_complex "
    [0]$moving[swing];[1]$still[grip];[2]$moving[squat];[3]$moving[snatch];[4]$still[morning];[0]$moving[again];
    [swing][grip]xfade=duration=0.5:offset=3.5[a];[a][squat]xfade=duration=0.5:offset=5.5[b];
    [b][snatch]xfade=duration=0.5:offset=9[c];[c][morning]xfade=duration=0.5:offset=12.5[d];
    [d][again]xfade=duration=0.5:offset=14.5,trim=0.75:15.25,setpts=PTS-STARTPTS,format=yuv420p" \
  -an -crf 24 -movflags +faststart "$assets/montage.mp4"
"${ffmpeg[@]}" -i "$assets/montage.mp4" -frames:v 1 -q:v 3 "$assets/montage-still.jpg"
