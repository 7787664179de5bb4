#include "loader/AudioServer.h"

#include <cmath>

#include "base/Vec4.h"
#include "loader/Interpolation.h"
#include "loader/Onsets.h"

namespace kb::loading {
namespace {

float peakOf(const float* samples, int count) {
  Vec4 peaks{};
  int at = 0;
  for (; at + 4 <= count; at += 4) peaks = vmax(peaks, vabs(load(samples + at)));
  float peak = largestOf(peaks);
  for (; at < count; ++at) peak = std::max(peak, std::abs(samples[at]));
  return peak;
}

}  // namespace

void AudioServer::handle(const wire::InspectAudio& request) {
  const AudioFormat& format = reader_.open(request.file);
  answers_.add(wire::AudioInspected{.file = request.file,
                                    .fault = format.fault,
                                    .sampleRateHz = format.sampleRateHz,
                                    .channels = reader_.channels(),
                                    .frames = static_cast<double>(format.frames),
                                    .bits = std::clamp(8 * format.sampleBytes, 16, 32)});
}

void AudioServer::handle(const wire::ReadAudio& request) {
  const double last = request.origin + (request.frames - 1) * request.step;
  const auto firstFrame =
      static_cast<int64_t>(std::floor(std::min(request.origin, last))) - kInterpolationMargin;
  const int frames = static_cast<int>(std::abs(last - request.origin)) + 2 * kInterpolationMargin;
  reader_.open(request.file);
  Stretch& source = reader_.read(firstFrame, frames, request.repeats);
  resampled_.reset(source.channels, request.frames);
  interpolate({source.side(0), source.side(1)}, request.origin - static_cast<double>(firstFrame),
              request.step, {resampled_.side(0), resampled_.side(1)}, request.frames);
  answers_.add(wire::AudioRead{request.ticket, resampled_.samples});
}

void AudioServer::handle(const wire::MeasurePeaks& request) {
  reader_.open(request.file);
  Stretch& sound = reader_.read(static_cast<int64_t>(request.firstFrame), request.frames);
  std::vector<float> peaks;
  for (int at = 0; at < sound.frames; at += request.framesPerPeak) {
    const int count = std::min(request.framesPerPeak, sound.frames - at);
    peaks.push_back(std::max(peakOf(sound.side(0) + at, count), peakOf(sound.side(1) + at, count)));
  }
  answers_.add(wire::PeaksMeasured{peaks});
}

void AudioServer::handle(const wire::FindOnsets& request) {
  std::vector<double> frames;
  std::vector<float> strengths;
  if (const double rateHz = reader_.open(request.file).sampleRateHz; rateHz > 0) {
    const double context = kOnsetContextSeconds * rateHz, hop = onsetHopFrames(rateHz);
    const double start = hop * std::floor((request.firstFrame - context) / hop);
    Stretch& sound =
        reader_.read(static_cast<int64_t>(start), request.frames + static_cast<int>(2 * context));
    for (const Onset& onset : findOnsets(sound, rateHz, request.peak)) {
      const double frame = std::max(start + onset.frame, 0.0);
      if (frame < request.firstFrame || frame >= request.firstFrame + request.frames) continue;
      frames.push_back(frame);
      strengths.push_back(onset.strengthDb);
    }
  }
  answers_.add(wire::OnsetsFound{frames, strengths});
}

}  // namespace kb::loading
