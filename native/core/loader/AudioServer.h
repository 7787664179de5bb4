#pragma once

#include "loader/AudioReader.h"
#include "loader/LoaderContext.h"

namespace kb::loading {

// Answers the questions about WAV and AIFF files.
class AudioServer {
 public:
  explicit AudioServer(LoaderContext& context)
      : answers_(context.answers), reader_(context.files) {}

  void handle(const wire::InspectAudio& request);
  void handle(const wire::ReadAudio& request);
  void handle(const wire::MeasurePeaks& request);
  void handle(const wire::FindOnsets& request);

 private:
  wire::Batch& answers_;
  AudioReader reader_;
  Stretch resampled_;
};

}  // namespace kb::loading
